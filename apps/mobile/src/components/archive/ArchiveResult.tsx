import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { RecordCounts } from "@/lib/archive/archive-format";
import { Card } from "../Card";
import { IconTile } from "../IconTile";
import { InlineMessageState } from "../MessageState";
import { Notice } from "../Notice";
import { ScreenFooter } from "../ScreenFooter";
import { ScreenScroll } from "../ScreenScroll";
import { CountFigures } from "./CountFigures";

interface ArchiveResultProps {
  title: string;
  message: string;
  counts: RecordCounts | undefined;
  warnings: (string | false)[];
  /** The footer's buttons. */
  children: ReactNode;
}

export function ArchiveResult({ title, message, counts, warnings, children }: ArchiveResultProps) {
  useAnnouncement(title);
  return (
    <>
      <ScreenScroll>
        <InlineMessageState
          illustration={<IconTile name="check" isLarge />}
          title={title}
          message={message}
        />
        {counts && (
          <Card>
            <CountFigures counts={counts} />
          </Card>
        )}
        {warnings.map(
          (warning) => warning && <Notice key={warning} tone="info" message={warning} />,
        )}
      </ScreenScroll>
      <ScreenFooter>{children}</ScreenFooter>
    </>
  );
}
