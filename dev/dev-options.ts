import { z } from "zod";
import { LABEL_OUTCOMES } from "./fakes/fake-label-reader";

const devOptionsSchema = z.object({
  /** The collection to start with. Each seed has its own database. */
  seed: z.enum(["none", "sample", "long-names", "large"]).default("none"),
  /** Every storage write rejects. */
  failWrites: z.stringbool().default(false),
  /** Every storage write stays pending, which holds a progress state on screen. */
  stallWrites: z.stringbool().default(false),
  /** The system font scale that a mobile browser emulates. */
  fontScale: z.coerce.number().min(1).max(3).default(1),
  /** One shard reads back as damaged JSON. The stored value stays intact. */
  corruptShard: z.stringbool().default(false),
  /** What the label reader returns. */
  label: z.enum(LABEL_OUTCOMES).default("default"),
  /** The app sees no network. */
  offline: z.stringbool().default(false),
  /** The fake is in memory and has the test login. */
  server: z.enum(["real", "fake"]).default("real"),
  /** The fake server's delay before each response. */
  serverLatencyMs: z.coerce.number().int().min(0).default(0),
  /** The fake server is unreachable, or answers every request with 503. */
  serverFault: z.enum(["offline", "refuse"]).optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

export function hasDevOption(query: string): boolean {
  const parameters = new URLSearchParams(query);
  return Object.keys(devOptionsSchema.shape).some((name) => parameters.has(name));
}

/** Parses a query string such as "seed=sample&failWrites=true". Other parameters belong to the router. */
export function parseDevOptions(query: string): DevOptions {
  const result = devOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) {
    throw new Error(`invalid dev options "${query}":\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
