#!/usr/bin/env bash
# Packs the server, installs the tarball in an empty folder, and runs kfan there with no checkout.
set -euo pipefail

root=$(cd "$(dirname "$0")/../.." && pwd)
scratch=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; rm -rf "$scratch"' EXIT
unset "${!KFAN_@}" HOST

(cd "$root" && npm pack --silent -w server --pack-destination "$scratch")
mkdir "$scratch/empty"
cd "$scratch/empty"
npm install --prefix . --no-audit --no-fund --loglevel=error "$scratch"/*.tgz
kfan=node_modules/.bin/kfan

$kfan plan "hometown cha cha cha"
$kfan plan "hometown cha cha cha" --json >course.json

PORT=0 KFAN_LOG=warn $kfan serve >serve.txt &
server=$!
for _ in $(seq 150); do
  url=$(grep -o 'http://.*' serve.txt) && break
  sleep 0.2
done

node --input-type=module - "${url:?kfan serve did not start}" <<'JS'
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const url = process.argv[2];
const { titleId, length, startPlaceId, date, stops } = JSON.parse(readFileSync('course.json', 'utf8'));
const plan = await fetch(`${url}/plan`, {
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ titleId, length, startPlaceId, date }),
});
assert.deepEqual((await plan.json()).stops, stops);

const form = new FormData();
const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'pink' } }).jpeg().toBuffer();
form.set('id', randomUUID());
form.set('installId', randomUUID());
form.set('spotId', stops.find((stop) => stop.refType === 'fanspot').refId);
form.set('photo', new Blob([image]));
assert.equal((await fetch(`${url}/photos`, { method: 'POST', body: form })).status, 202);
JS

kill -TERM "$server"
wait "$server"
server=
echo "The packed server plans, serves, takes a photo and stops cleanly."
