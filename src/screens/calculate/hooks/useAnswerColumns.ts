import { useWindowDimensions, type FlexStyle } from 'react-native';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';

const NARROW_WINDOW_WIDTH = 360;

interface AnswerColumns {
  /** Whether the subject takes a line of its own above the inputs. */
  isStacked: boolean;
  inputColumn: FlexStyle;
  netColumn: FlexStyle;
}

/** The column sizes that the answer table's header and rows share. */
export function useAnswerColumns(): AnswerColumns {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const inputWidth = width / fontScale < NARROW_WINDOW_WIDTH ? 44 : 52;
  return {
    isStacked,
    inputColumn: isStacked ? { flex: 1, minWidth: 0 } : { width: inputWidth * fontScale },
    netColumn: { minWidth: 46 * fontScale },
  };
}
