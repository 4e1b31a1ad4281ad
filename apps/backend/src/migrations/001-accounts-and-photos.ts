import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      stored_byte_count bigint not null default 0,
      created_at timestamptz not null default now()
    );

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null default now()
    );
    create index on sessions (user_id);
    create index on sessions (last_used_at);

    create table photos (
      user_id uuid not null references users on delete cascade,
      photo_id uuid not null,
      bottle_id uuid not null,
      object_key text not null,
      byte_count integer not null,
      width integer not null,
      height integer not null,
      created_at timestamptz not null default now(),
      primary key (user_id, photo_id)
    );

    create table object_deletions (
      object_key text primary key,
      due_at timestamptz not null default now(),
      attempt_count integer not null default 0
    );
    create index on object_deletions (due_at);

    -- A trigger, so that the cascade from a deleted user queues the files too.
    create function queue_object_deletion() returns trigger language plpgsql as $$
    begin
      insert into object_deletions (object_key) values (old.object_key);
      return null;
    end $$;
    create trigger queue_object_deletion after delete on photos
      for each row execute function queue_object_deletion();

    -- The columns that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
