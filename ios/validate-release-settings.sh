#!/bin/sh
# Xcode build phase. Xcode passes each build setting as an environment variable.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

case "${HANGOK_API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: HANGOK_API_URL must be an https:// URL, got '${HANGOK_API_URL:-}'" >&2
    exit 1
    ;;
esac
