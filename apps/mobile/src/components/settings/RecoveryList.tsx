import { useState } from "react";
import { StyleSheet } from "react-native";
import { useBottlePrefill } from "@/contexts/bottle-prefill-context";
import { useShowToast } from "@/contexts/toast-context";
import { useRecoverableBottles } from "@/hooks/use-recoverable-bottles";
import { MAX_PHOTO_COUNT } from "@/lib/domain/bottle";
import { logHandledError } from "@/lib/log";
import { goBack } from "@/lib/navigation";
import { getAccountErrorMessage } from "@/lib/photo-backup/account-error-message";
import { downloadDraftPhoto, type RecoverableBottle } from "@/lib/photo-backup/recovery";
import type { JobContext } from "@/lib/photo-backup/run-job";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { CardList } from "../CardList";
import { IconTile } from "../IconTile";
import { LoadingState } from "../LoadingState";
import { MessageState } from "../MessageState";
import { RecoverableBottleCard } from "./RecoverableBottleCard";

export function RecoveryList({ context }: { context: JobContext }) {
  const { state, retryLoad } = useRecoverableBottles(context);
  const { openBottleForm } = useBottlePrefill();
  const showToast = useShowToast();
  const [downloadingBottleId, setDownloadingBottleId] = useState<string>();

  function recoverBottle({ bottleId, photos }: RecoverableBottle) {
    if (downloadingBottleId) return;
    setDownloadingBottleId(bottleId);
    Promise.all(photos.slice(-MAX_PHOTO_COUNT).map((photo) => downloadDraftPhoto(context, photo)))
      .then((drafts) => openBottleForm({ source: "manual", bottleId, photos: drafts }))
      .catch((error: unknown) => {
        logHandledError(error);
        showToast({ message: getAccountErrorMessage(error) });
      })
      .finally(() => setDownloadingBottleId(undefined));
  }

  if (state.status === "loading") return <LoadingState message="Looking for your photos" />;
  if (state.status === "failed") {
    return (
      <MessageState
        illustration={<IconTile name="cloud-alert-outline" isLarge />}
        title="Couldn't load your photos"
        message={getAccountErrorMessage(state.error)}
      >
        <AppButton label="Try again" onPress={retryLoad} />
      </MessageState>
    );
  }
  if (state.bottles.length === 0) {
    return (
      <MessageState
        illustration={<IconTile name="cloud-check-outline" isLarge />}
        title="Nothing left to recover"
        message="Every bottle in your photo backup is on this phone."
      >
        <AppButton label="Done" onPress={goBack} />
      </MessageState>
    );
  }
  return (
    <CardList
      data={state.bottles}
      keyExtractor={(bottle) => bottle.bottleId}
      renderItem={({ item }) => (
        <RecoverableBottleCard
          context={context}
          bottle={item}
          isDownloading={item.bottleId === downloadingBottleId}
          onPress={() => recoverBottle(item)}
        />
      )}
      ListHeaderComponent={
        <AppText color="onSurfaceVariant" style={styles.introduction}>
          Your backup has photos of these bottles. Choose one to put it back on your shelf.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: spacing.md } });
