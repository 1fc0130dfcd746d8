#!/bin/sh
# Xcode build phase. Only a debug build may reach Metro and the dev API over plain HTTP.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool true \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
