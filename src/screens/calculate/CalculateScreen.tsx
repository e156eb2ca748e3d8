import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { StaggeredEntrance } from '../../components/animations/StaggeredEntrance';
import { StorageProblemNotice } from '../../components/feedback/StorageProblemNotice';
import { UndoBar } from '../../components/feedback/UndoBar';
import { useUndo } from '../../components/feedback/useUndo';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import type { AnswerResultSet } from '../../domain/resultSets/types';
import { AnswerTable } from './components/AnswerTable';
import { CalculateHeader } from './components/CalculateHeader';
import { EstimateCard } from './components/EstimateCard';
import { SavedSets } from './components/SavedSets';
import { SaveSetButton } from './components/SaveSetButton';
import { useCalculator } from './hooks/useCalculator';

export function CalculateScreen(): ReactNode {
  const { offer, offerUndo, acceptOffer } = useUndo();
  const calculator = useCalculator(offerUndo);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  const { loadSet } = calculator;
  const showSetInForm = useCallback(
    (set: AnswerResultSet) => {
      loadSet(set);
      scrollViewRef.current?.scrollTo({ y: 0 });
    },
    [loadSet],
  );

  return (
    <Screen floatingBars={offer && <UndoBar message={offer.message} onUndo={acceptOffer} />}>
      <ScreenScrollView ref={scrollViewRef}>
        <CalculateHeader calculator={calculator} />
        <StorageProblemNotice />
        <StaggeredEntrance index={0}>
          <AnswerTable calculator={calculator} />
        </StaggeredEntrance>
        <StaggeredEntrance index={1}>
          <EstimateCard answerSheet={calculator.answerSheet} hasErrors={calculator.hasErrors} />
          <SaveSetButton calculator={calculator} />
        </StaggeredEntrance>
        <SavedSets onLoad={showSetInForm} offerUndo={offerUndo} />
      </ScreenScrollView>
    </Screen>
  );
}
