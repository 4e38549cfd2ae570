import { useRef, type RefCallback, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import { spacing } from "@/theme/tokens";

interface CardScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the scroll view's only child, which the cards are measured against. */
  contentRef: RefObject<View | null>;
  createCardRef: (cardId: string) => RefCallback<View>;
  scrollToCard: (cardId: string) => void;
}

export function useCardScroll(): CardScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const cardsById = useRef(new Map<string, View | null>());

  return {
    scrollViewRef,
    contentRef,
    createCardRef: (cardId) => (card) => {
      cardsById.current.set(cardId, card);
    },
    scrollToCard: (cardId) => {
      if (!contentRef.current) return;
      cardsById.current.get(cardId)?.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: y - spacing.md });
      });
    },
  };
}
