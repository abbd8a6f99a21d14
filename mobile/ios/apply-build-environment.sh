#!/bin/bash
# Xcode build phase: validates the variables of mobile/.env.example for $CONFIGURATION and writes
# them to the built app's Info.plist, before code signing.
set -euo pipefail

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
environment_json=$("$NODE_BINARY" "$SRCROOT/../scripts/printBuildEnvironment.js" ios "$CONFIGURATION")

write_plist_string() {
  local plist_key=$1 variable_name=$2 value
  value=$("$NODE_BINARY" --print "JSON.parse(fs.readFileSync(0)).$variable_name" <<<"$environment_json")
  plutil -replace "$plist_key" -string "$value" "$plist_path"
}

write_plist_string CFBundleShortVersionString APP_VERSION
write_plist_string CFBundleVersion BUILD_NUMBER
write_plist_string GMSApiKey GOOGLE_MAPS_IOS_API_KEY

# Metro and the development server use cleartext HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist_path"
fi
