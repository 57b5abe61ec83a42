#!/usr/bin/env bash
# Builds the phone app's web part, syncs it into both projects and checks them. Needs Node 22 or
# newer, and no SDK: nothing is compiled.
set -euo pipefail
cd "$(dirname "$0")/../.."

copies=(android/app/src/main/assets/public ios/App/App/public)
# A build that points at no real server must not be left where it could be shipped.
trap 'rm -rf dist/native "${copies[@]}"' EXIT

before=$(git diff -- android ios; git status --porcelain -- android ios)
VITE_SERVER_URL=https://server.invalid npm run build:native
npx cap sync
if [ "$before" != "$(git diff -- android ios; git status --porcelain -- android ios)" ]; then
  echo 'cap sync changed the native projects. Commit what it changed.' >&2
  exit 1
fi

for copy in "${copies[@]}"; do cmp dist/native/index.html "$copy/index.html"; done
# The root plugin asks for Capacitor 7, which would not resolve had the sync not rewritten it.
grep -q 'capacitor-swift-pm.git", from: "8' node_modules/@capgo/capacitor-is-root/Package.swift
npx vitest run --project main tests/native
