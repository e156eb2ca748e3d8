import noop from 'lodash-es/noop';
import { createContext, useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { getScrollOffsetToReveal } from '../../utils/scrolling';

/** A field passes its view on focus, and null on blur. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(noop);

/** The scrolling body of a sheet. Keeps the focused field in view when the keyboard shrinks it. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
    if (field && contentRef.current) {
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = getScrollOffsetToReveal(viewportRef.current, {
          top,
          height: height + SPACING.md,
        });
        scrollViewRef.current?.scrollTo({ y });
      });
    }
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealField(focusedFieldRef.current);
      }}
      onContentSizeChange={() => revealField(focusedFieldRef.current)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
