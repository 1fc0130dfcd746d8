#!/bin/sh
# Xcode build phase. A debug build embeds no bundle: it loads dev/index.tsx from Metro.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  export SKIP_BUNDLING=1
fi
export ENTRY_FILE=index.js

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  # Runs React Native's script, then uploads the source map.
  exec /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh"
fi
exec /bin/bash "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
