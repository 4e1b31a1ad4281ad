# shellcheck shell=bash
# A temporary PostgreSQL cluster on loopback. Needs root and Debian's postgresql package.

POSTGRESQL_PORT=8339
postgresql_directory=

run_postgresql_program() {
  local binary_directory
  binary_directory=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1)
  # PostgreSQL refuses to run as root, and its user may have no access to the checkout.
  (cd "$postgresql_directory" && runuser -u postgres -- "$binary_directory/$1" "${@:2}")
}

# Exports DATABASE_URL.
start_postgresql() {
  postgresql_directory=$(mktemp --directory /tmp/dramvine-postgresql.XXXXXX)
  echo postgres >"$postgresql_directory/password"
  chown --recursive postgres "$postgresql_directory"
  run_postgresql_program initdb --pgdata=data --auth=scram-sha-256 --pwfile=password \
    --encoding=UTF8 --no-locale --no-sync >/dev/null
  if ! run_postgresql_program pg_ctl start --pgdata=data --log=server.log \
    --options="-h 127.0.0.1 -p $POSTGRESQL_PORT -k $postgresql_directory"; then
    cat "$postgresql_directory/server.log" >&2
    return 1
  fi
  export DATABASE_URL="postgres://postgres:postgres@127.0.0.1:$POSTGRESQL_PORT/postgres"
}

stop_postgresql() {
  [[ -n $postgresql_directory ]] || return 0
  run_postgresql_program pg_ctl stop --pgdata=data --mode=immediate || true
  rm -rf "$postgresql_directory"
}
