import type { ArchiveTask } from "@/lib/archive/archive-error-message";
import { ProgressState } from "../ProgressState";

const CONTENT_BY_TASK = {
  backup: {
    icon: "archive-arrow-up-outline",
    title: "Creating your backup",
    message: "Keep Dramvine open. Next, you'll choose where to save it.",
  },
  validation: {
    icon: "archive-search-outline",
    title: "Checking the file",
    message: "Nothing on this phone changes yet.",
  },
  restore: {
    icon: "backup-restore",
    title: "Restoring",
    message: "Keep Dramvine open. If you stop, restore the same file later to finish.",
  },
} as const;

interface ArchiveProgressProps {
  task: ArchiveTask;
  percent: number;
  onStop: () => void;
}

export function ArchiveProgress({ task, ...progressProps }: ArchiveProgressProps) {
  return <ProgressState {...CONTENT_BY_TASK[task]} {...progressProps} />;
}
