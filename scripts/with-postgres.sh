#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL cluster on loopback.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

# Debian keeps the server's programs off the PATH.
for bin in /usr/lib/postgresql/*/bin; do PATH="$bin:$PATH"; done
if ! command -v initdb >/dev/null; then
  echo "PostgreSQL is not installed. On Debian: apt-get install postgresql" >&2
  exit 1
fi

cluster=$(mktemp -d /tmp/growth-journal-postgres.XXXXXX)
owner=(env)
if [ "$(id -u)" -eq 0 ]; then
  # PostgreSQL refuses to run as root.
  chown postgres "$cluster"
  owner=(runuser -u postgres --)
fi
as_owner() { (cd "$cluster" && "${owner[@]}" "$(command -v "$1")" "${@:2}" >/dev/null); }

stop() {
  [ ! -f "$cluster/data/postmaster.pid" ] || as_owner pg_ctl stop -D data -m immediate
  rm -rf "$cluster"
}
trap stop EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log('' + s.address().port); s.close(); })")
password=$(node -p "crypto.randomUUID()")
echo "$password" >"$cluster/password"

as_owner initdb -D data -U postgres -A scram-sha-256 --pwfile password -E UTF8 --no-locale --no-sync
as_owner pg_ctl start -D data -l log -o "-h 127.0.0.1 -p $port -k $cluster -N 200"

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
