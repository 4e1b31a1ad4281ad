import { ApiError } from "../api-error.js";
import { createSession } from "../auth/sessions.js";
import type { Dependencies } from "../dependencies.js";

interface Credentials {
  email: string;
  password: string;
}

interface SignedInUser {
  token: string;
  userId: string;
}

export async function registerUser(
  { config, database, passwordHasher, rateLimits }: Dependencies,
  { email, password }: Credentials,
  clientNetwork: string,
): Promise<SignedInUser> {
  if (!config.isRegistrationOpen)
    throw new ApiError("registration_closed", "registration is closed on this server");
  await rateLimits.signInsPerAddress.consume(clientNetwork);
  const passwordHash = await passwordHasher.hashPassword(password);
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto("users")
      .values({ email, password_hash: passwordHash })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!user) throw new ApiError("email_taken", "email belongs to an existing account");
    return { userId: user.id, token: await createSession(transaction, user.id) };
  });
}

export async function logInUser(
  { database, passwordHasher, rateLimits }: Dependencies,
  { email, password }: Credentials,
  clientNetwork: string,
): Promise<SignedInUser> {
  // Attempts are counted before the check, so that concurrent guesses cannot exceed a limit.
  const accountAndAddress = `${email} ${clientNetwork}`;
  await rateLimits.signInsPerAddress.consume(clientNetwork);
  await rateLimits.loginsPerAccountAndAddress.consume(accountAndAddress);
  await rateLimits.loginsPerAccount.consume(email);

  const user = await database
    .selectFrom("users")
    .select(["id", "password_hash"])
    .where("email", "=", email)
    .executeTakeFirst();
  const isMatch = await passwordHasher.verifyPassword(password, user?.password_hash);
  if (!user || !isMatch)
    throw new ApiError("invalid_credentials", "email or password is incorrect");

  await rateLimits.loginsPerAccountAndAddress.reset(accountAndAddress);
  return { userId: user.id, token: await createSession(database, user.id) };
}

/** The cascade deletes the sessions and photo rows, and queues the photo files for deletion. */
export async function deleteUser({ database }: Dependencies, userId: string): Promise<void> {
  await database.deleteFrom("users").where("id", "=", userId).execute();
}
