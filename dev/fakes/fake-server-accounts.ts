import { z } from "zod";
import type { SignedInUser } from "@/lib/api/api-client";
import { parseInput, RefusalError } from "./fake-server-http";

const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_BYTES = 72;

const loginSchema = z.object({
  email: z.string().trim().toLowerCase().check(z.email()),
  password: z.string().normalize("NFKC"),
});
const registrationSchema = loginSchema.extend({
  password: loginSchema.shape.password
    .min(MIN_PASSWORD_LENGTH)
    .refine((password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES),
});

export class FakeAccounts {
  readonly userIdsByToken = new Map<string, string>();
  private readonly usersByEmail = new Map<string, { userId: string; password: string }>();
  private createdUserCount = 0;
  private createdTokenCount = 0;

  register(body: unknown): SignedInUser {
    const { email, password } = parseInput(registrationSchema, body);
    if (this.usersByEmail.has(email)) {
      throw new RefusalError(
        { status: 409, code: "email_taken" },
        `email "${email}" has an account`,
      );
    }
    const userId = `00000000-0000-4000-a000-${String(++this.createdUserCount).padStart(12, "0")}`;
    this.usersByEmail.set(email, { userId, password });
    return this.createSession(userId);
  }

  logIn(body: unknown): SignedInUser {
    const { email, password } = parseInput(loginSchema, body);
    const user = this.usersByEmail.get(email);
    if (user?.password !== password) {
      throw new RefusalError(
        { status: 401, code: "invalid_credentials" },
        "email or password is incorrect",
      );
    }
    return this.createSession(user.userId);
  }

  authenticateRequest(request: Request): SignedInUser {
    const token = request.headers.get("Authorization")?.replace(/^Bearer /, "") ?? "";
    const userId = this.userIdsByToken.get(token);
    if (!userId) {
      throw new RefusalError(
        { status: 401, code: "unauthenticated" },
        "Authorization must be a valid bearer token",
      );
    }
    return { userId, token };
  }

  deleteUser(userId: string): void {
    for (const [email, user] of this.usersByEmail) {
      if (user.userId === userId) this.usersByEmail.delete(email);
    }
    for (const [token, ownerId] of this.userIdsByToken) {
      if (ownerId === userId) this.userIdsByToken.delete(token);
    }
  }

  private createSession(userId: string): SignedInUser {
    const token = `fake-token-${++this.createdTokenCount}`;
    this.userIdsByToken.set(token, userId);
    return { userId, token };
  }
}
