import { router } from "expo-router";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useShowToast } from "@/contexts/toast-context";
import { useSaveState } from "@/hooks/use-save-state";
import { getAccountErrorMessage } from "@/lib/photo-backup/account-error-message";
import { AppDialog } from "../AppDialog";
import { Notice } from "../Notice";

export function DeleteAccountDialog({ onDismiss }: { onDismiss: () => void }) {
  const account = useAccount();
  const isSignedIn = useAccountState().status === "signed-in";
  const showToast = useShowToast();
  const { status, runSave } = useSaveState(getAccountErrorMessage);
  const isDeleting = status.name === "saving" || status.name === "saved";

  function deleteAccount() {
    runSave(
      () => account.deleteAccount(),
      () => {
        showToast({ message: "Your account and cloud photos were deleted" });
        onDismiss();
      },
    );
  }

  function openSignIn() {
    onDismiss();
    router.navigate("/account/sign-in");
  }

  if (!isSignedIn && !isDeleting) {
    return (
      <AppDialog
        title="Sign in first"
        message="To delete an account and its cloud photos, sign in to it. Without an account, nothing of yours is in the cloud."
        actions={[{ label: "Sign in", onPress: openSignIn }]}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <AppDialog
      title="Delete your account?"
      message="Your account and every photo in its backup will be deleted for good. Your bottles, tastings, wishlist and the photos on this phone all stay."
      actions={[
        {
          label: "Delete account",
          mode: "destructive",
          isLoading: isDeleting,
          onPress: deleteAccount,
        },
      ]}
      onDismiss={() => !isDeleting && onDismiss()}
    >
      {status.name === "failed" && <Notice message={status.message} />}
    </AppDialog>
  );
}
