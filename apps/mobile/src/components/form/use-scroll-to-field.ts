import { useRef } from "react";
import type { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

export function useScrollToField() {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewsByFieldNameRef = useRef(new Map<string, View | null>());

  function registerFieldView(fieldName: string, view: View | null) {
    viewsByFieldNameRef.current.set(fieldName, view);
  }

  async function scrollToTopmostField(fieldNames: string[]) {
    const content = contentRef.current;
    const views = fieldNames.flatMap(
      (fieldName) => viewsByFieldNameRef.current.get(fieldName) ?? [],
    );
    if (!content || views.length === 0) return;
    const tops = await Promise.all(views.map((view) => measureTop(view, content)));
    scrollRef.current?.scrollTo({ y: Math.min(...tops), animated: !isMotionReduced });
  }

  return { scrollRef, contentRef, registerFieldView, scrollToTopmostField };
}
