import { useStore, type AnyFormApi, type AnyFormState } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { SaveState } from "@/hooks/use-save-state";
import { logHandledError } from "@/lib/log";
import { SCREEN_MARGIN, spacing, TOUCH_TARGET } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { Notice } from "../Notice";
import { FOOTER_HEIGHT, ScreenFooter } from "../ScreenFooter";
import { StackScreen } from "../StackScreen";
import { getVisibleError } from "./field-errors";
import { RegisterFieldViewContext } from "./form-contexts";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";
import { useScrollToField } from "./use-scroll-to-field";
import type { SubmitIntent } from "./use-validated-form";

interface FormScreenProps {
  title: string;
  form: AnyFormApi;
  saveState: SaveState;
  saveLabel?: string;
  /** Adds a second button, which submits with the intent "save-and-continue". */
  continueLabel?: string;
  /** "always" for a form whose initial values would be lost too, "never" for one with nothing to lose. */
  confirmExit?: "when-changed" | "always" | "never";
  /** True when `children` show a failed save, instead of the footer. */
  isFailureInline?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
}

function listFieldsWithErrors(state: AnyFormState): string[] {
  return Object.keys(state.fieldMeta).filter((fieldName) =>
    getVisibleError(state.fieldMeta[fieldName], state.submissionAttempts > 0),
  );
}

/** The frame of every form: it scrolls, and keeps the focused field and Save above the keyboard. */
export function FormScreen(props: FormScreenProps) {
  const { form, saveLabel = "Save", continueLabel, confirmExit = "when-changed" } = props;
  const { status } = props.saveState;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(FOOTER_HEIGHT);
  const { scrollRef, contentRef, registerFieldView, scrollToTopmostField } = useScrollToField();
  const hasErrors = useStore(form.store, (state) => listFieldsWithErrors(state).length > 0);
  const isChanged = useStore(form.store, (state) => !state.isDefaultValue);
  const isExitConfirmed = confirmExit === "always" || (confirmExit === "when-changed" && isChanged);

  function submitForm(intent: SubmitIntent) {
    if (status.name === "saving" || status.name === "saved") return;
    form
      .handleSubmit({ intent })
      .then(() => scrollToTopmostField(listFieldsWithErrors(form.state)))
      .catch(logHandledError);
  }

  return (
    <StackScreen title={props.title} exitButton="close" actions={props.headerActions}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // The extra row is for the chips below an input.
        bottomOffset={footerHeight + TOUCH_TARGET + spacing.sm}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <RegisterFieldViewContext value={registerFieldView}>
            {props.children}
          </RegisterFieldViewContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter
          notice={
            status.name === "failed" &&
            !props.isFailureInline && <Notice message={status.message} />
          }
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
        >
          {continueLabel && (
            <AppButton
              mode="tonal"
              label={continueLabel}
              isDisabled={hasErrors}
              onPress={() => submitForm("save-and-continue")}
            />
          )}
          <AppButton
            label={saveLabel}
            isDisabled={hasErrors}
            isLoading={status.name === "saving"}
            onPress={() => submitForm("save")}
          />
        </ScreenFooter>
      </KeyboardStickyView>
      <UnsavedChangesGuard
        hasUnsavedChanges={isExitConfirmed && status.name !== "saved"}
        isSaving={status.name === "saving"}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
