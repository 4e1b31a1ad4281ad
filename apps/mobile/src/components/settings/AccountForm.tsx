import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { useAccount } from "@/contexts/account-context";
import { useSettings } from "@/contexts/collection-context";
import { useSaveState } from "@/hooks/use-save-state";
import { parseAccountForm } from "@/lib/forms/account-form";
import { goBack } from "@/lib/navigation";
import { getAccountErrorMessage } from "@/lib/photo-backup/account-error-message";
import { spacing, TOUCH_TARGET } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { FormScreen } from "../form/FormScreen";
import { useValidatedForm } from "../form/use-validated-form";
import { IconTile } from "../IconTile";
import { Notice } from "../Notice";

const VARIANTS = {
  logIn: {
    title: "Sign in",
    passwordAutoComplete: "current-password",
    passwordHint: undefined,
    switchLabel: "New here? Create an account",
    switchHref: "/account/create",
  },
  register: {
    title: "Create account",
    passwordAutoComplete: "new-password",
    passwordHint: "At least 12 characters",
    switchLabel: "Have an account? Sign in",
    switchHref: "/account/sign-in",
  },
} as const;

export function AccountForm({ action }: { action: keyof typeof VARIANTS }) {
  const variant = VARIANTS[action];
  const account = useAccount();
  const { email = "" } = useSettings();
  const saveState = useSaveState(getAccountErrorMessage);
  const [isPasswordVisible, setPasswordVisible] = useState(false);
  const form = useValidatedForm({
    initialValues: { email, password: "" },
    parseValues: (values) => parseAccountForm(values, action),
    onSubmit: (credentials) => saveState.runSave(() => account.signIn(action, credentials), goBack),
  });

  return (
    <FormScreen
      title={variant.title}
      saveLabel={variant.title}
      form={form}
      saveState={saveState}
      confirmExit="never"
      isFailureInline
    >
      <View style={styles.introduction}>
        <IconTile name="cloud-upload-outline" isLarge />
        <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.centered}>
          An account backs up your label photos. Everything else stays on this phone.
        </AppText>
      </View>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            label="Email"
            keyboardType="email-address"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            label="Password"
            hint={variant.passwordHint}
            secureTextEntry={!isPasswordVisible}
            autoComplete={variant.passwordAutoComplete}
            passwordRules="minlength: 12; maxlength: 64;"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => void form.handleSubmit()}
            right={
              <TextInput.Icon
                icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
                accessibilityLabel={isPasswordVisible ? "Hide password" : "Show password"}
                onPress={() => setPasswordVisible(!isPasswordVisible)}
                style={styles.visibilityButton}
              />
            }
          />
        )}
      </form.AppField>
      {saveState.status.name === "failed" && <Notice message={saveState.status.message} />}
      {action === "register" && (
        <Notice
          tone="info"
          message="There is no password reset yet. Keep your password in a password manager."
        />
      )}
      <AppButton
        mode="text"
        label={variant.switchLabel}
        onPress={() => router.replace(variant.switchHref)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: spacing.lg, padding: spacing.lg },
  centered: { textAlign: "center" },
  visibilityButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
});
