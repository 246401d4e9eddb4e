import { type ReactElement, type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

/** Leaves room for the field's error or hint. */
const FIELD_MARGIN = 40;

/** A scroll view that keeps the focused field in view when the keyboard shrinks it. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Android and browsers do this by themselves.
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    const field = TextInput.State.currentlyFocusedInput() as TextInput | null;
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top + height + FIELD_MARGIN - layout.height) });
    });
  }
  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      onLayout={revealFocusedField}
    />
  );
}
