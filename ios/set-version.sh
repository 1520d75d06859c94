#!/bin/sh
# Xcode build phase: copies the version in package.json into the built Info.plist.
set -eu

package_version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
built_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

plutil -replace CFBundleShortVersionString -string "$package_version" "$built_plist_path"
plutil -replace CFBundleVersion -string "$package_version" "$built_plist_path"
