#!/bin/sh
# React Native's Xcode script takes a compiler path but no compiler flags.
# Keep this flag in step with android/app/build.gradle and scripts/buildBundles.ts.
exec "$POD_HERMES_CLI_PATH" -fstrip-function-names "$@"
