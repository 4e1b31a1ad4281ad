import type { AnyFieldMeta } from "@tanstack/react-form";
import type { FieldIssue } from "@/lib/forms/form-result";

/** The error to show. An incomplete value is not an error until the user leaves the field or tries to save. */
export function getVisibleError(
  meta: AnyFieldMeta | undefined,
  hasTriedToSave: boolean,
): string | undefined {
  const issue: FieldIssue | undefined = meta?.errorMap.onChange;
  if (!issue || (issue.isIncomplete && !meta?.isBlurred && !hasTriedToSave)) return undefined;
  return issue.message;
}
