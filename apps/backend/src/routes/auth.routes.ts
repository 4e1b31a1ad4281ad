import bcrypt from "bcryptjs";
import { z } from "zod";
import { deleteSession } from "../auth/sessions.js";
import { deleteUser, logInUser, registerUser } from "../controllers/auth.controller.js";
import { definePublicRoute, defineRoute, NO_INPUT, NO_OUTPUT } from "./route.js";

const MIN_PASSWORD_LENGTH = 12;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
/** Keyboards differ in whether they send an accented letter as one code point or two. */
const passwordSchema = z.string().normalize("NFKC");
const newPasswordSchema = passwordSchema
  .min(MIN_PASSWORD_LENGTH)
  .refine((password) => !bcrypt.truncates(password), "must be at most 72 bytes")
  // bcrypt repeats the password with NUL as the separator, so "a\0a\0a" has the same hash as "a".
  .refine((password) => !password.includes("\0"), "must not contain NUL")
  .meta({ description: "From 12 characters to 72 bytes of UTF-8, after NFKC normalization." });

const signedInUserSchema = z
  .object({ token: z.string(), userId: z.guid() })
  .meta({ id: "SignedInUser" });

export const authRoutes = [
  definePublicRoute({
    operationId: "register",
    summary: "Create an account and sign in",
    method: "post",
    path: "/auth/register",
    input: z.object({ body: z.object({ email: emailSchema, password: newPasswordSchema }) }),
    bodyType: "application/json",
    output: signedInUserSchema,
    outputType: "application/json",
    successDescriptions: { 201: "The account was created" },
    errorCodes: ["registration_closed", "email_taken", "rate_limited"],
    handle: async ({ body }, { dependencies, clientNetwork }) => ({
      status: 201,
      body: await registerUser(dependencies, body, clientNetwork),
    }),
  }),
  definePublicRoute({
    operationId: "logIn",
    summary: "Sign in",
    method: "post",
    path: "/auth/login",
    input: z.object({ body: z.object({ email: emailSchema, password: passwordSchema }) }),
    bodyType: "application/json",
    output: signedInUserSchema,
    outputType: "application/json",
    successDescriptions: { 200: "A new token" },
    errorCodes: ["invalid_credentials", "rate_limited"],
    handle: async ({ body }, { dependencies, clientNetwork }) => ({
      status: 200,
      body: await logInUser(dependencies, body, clientNetwork),
    }),
  }),
  defineRoute({
    operationId: "logOut",
    summary: "Revoke this token",
    method: "post",
    path: "/auth/logout",
    input: NO_INPUT,
    output: NO_OUTPUT,
    successDescriptions: { 204: "The token was revoked" },
    async handle(_input, { dependencies, session }) {
      await deleteSession(dependencies.database, session);
      return { status: 204 };
    },
  }),
  defineRoute({
    operationId: "deleteAccount",
    summary: "Delete the account with its sessions and photos",
    method: "delete",
    path: "/account",
    input: NO_INPUT,
    output: NO_OUTPUT,
    successDescriptions: { 204: "The account was deleted" },
    async handle(_input, { dependencies, session }) {
      await deleteUser(dependencies, session.userId);
      return { status: 204 };
    },
  }),
];
