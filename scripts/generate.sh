#!/usr/bin/env bash
# Regenerates the files derived from the server. With --check, fails if one is out of date.
set -euo pipefail
cd "$(dirname "$0")/.."

mode=${1:-}
temporary_file=$(mktemp)
trap 'rm -f "$temporary_file"' EXIT

# Usage: generate_file PATH COMMAND...
generate_file() {
  "${@:2}" >"$temporary_file"
  if [ "$mode" != --check ]; then
    cat "$temporary_file" >"$1"
  elif ! cmp -s "$temporary_file" "$1"; then
    echo "$1 is out of date: run npm run generate" >&2
    exit 1
  fi
}

cargo_run=(cargo run --quiet --manifest-path server/Cargo.toml)
database_url=$(node scripts/print-database-url.js stayward_content)

generate_file server/openapi.json "${cargo_run[@]}" -- openapi
generate_file app/services/api/schema.d.ts npx openapi-typescript server/openapi.json --root-types
generate_file test/fixtures/content.json \
  "${cargo_run[@]}" --example dev -- --database-url "$database_url" --reset-database --print-content
