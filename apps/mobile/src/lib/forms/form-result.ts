import type { z } from "zod";

export interface FieldIssue {
  message: string;
  /** True when more typing could fix the value, so the message waits until the field loses focus. */
  isIncomplete: boolean;
}

export type FieldIssues = Record<string, FieldIssue>;

export type FormResult<Output> =
  { isValid: true; output: Output } | { isValid: false; issues: FieldIssues };

/** Validates `candidate`, whose keys are the form's field names. `textIssues` were found while converting the text. */
export function validateCandidate<Output>(
  schema: z.ZodType<Output>,
  candidate: Record<string, unknown>,
  textIssues: FieldIssues = {},
): FormResult<Output> {
  const result = schema.safeParse(candidate);
  if (result.success && Object.keys(textIssues).length === 0)
    return { isValid: true, output: result.data };
  const issues = { ...textIssues };
  for (const { path, code, message } of result.error?.issues ?? []) {
    const fieldName = String(path[0]);
    issues[fieldName] ??= {
      message,
      isIncomplete:
        code === "too_small" || code === "invalid_format" || candidate[fieldName] === undefined,
    };
  }
  return { isValid: false, issues };
}
