import { Share } from 'react-native';

/** Resolves when the user has shared `message` or dismissed the share sheet. */
export type ShareText = (message: string) => Promise<void>;

export const shareWithSystemSheet: ShareText = async message => {
  await Share.share({ message });
};
