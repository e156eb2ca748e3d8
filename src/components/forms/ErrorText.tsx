import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { useAnnouncement } from '../feedback/useAnnouncement';

export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText variant="caption" color="negative" role="alert">
      {message}
    </AppText>
  );
}
