import { ADMIN_DATABASE_URL, executeStatement } from "./test-database.js";

export async function setup(): Promise<void> {
  try {
    await executeStatement(ADMIN_DATABASE_URL, "select 1");
  } catch (error) {
    const { host } = new URL(ADMIN_DATABASE_URL);
    console.error(
      `Cannot connect to PostgreSQL at ${host}: start it or set DATABASE_URL (${error})`,
    );
    // A thrown error would print "No test files found" and a stack trace around the message.
    process.exit(1);
  }
}
