import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ScrollRef } from '../checklist/useChecklistDrag';

interface CommentScroll {
  /** For the view that holds all of the scrolling content. */
  contentRef: RefObject<View | null>;
  scrollToAnchor: (anchor: View) => void;
  scrollToEnd: () => void;
}

export function useCommentScroll(scrollRef: ScrollRef): CommentScroll {
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();

  function scrollToAnchor(anchor: View): void {
    if (contentRef.current) {
      anchor.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated }));
    }
  }

  return { contentRef, scrollToAnchor, scrollToEnd: () => scrollRef.current?.scrollToEnd({ animated }) };
}
