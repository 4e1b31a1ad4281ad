import { z } from "zod";
import type { Credentials } from "../api/api-client";
import { validateCandidate, type FormResult } from "./form-result";

const MAX_PASSWORD_BYTES = 72;

const signInSchema = z.object({
  email: z.string().trim().toLowerCase().check(z.email("Enter an address like name@example.com")),
  password: z.string().min(1, "Enter your password"),
});

const registrationSchema = signInSchema.extend({
  password: z
    .string()
    .min(12, "Use at least 12 characters")
    .refine(
      (password) =>
        new TextEncoder().encode(password.normalize("NFKC")).length <= MAX_PASSWORD_BYTES,
      "Use a shorter password",
    ),
});

export function parseAccountForm(
  values: Credentials,
  action: "logIn" | "register",
): FormResult<Credentials> {
  return validateCandidate(action === "logIn" ? signInSchema : registrationSchema, { ...values });
}
