name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: write

jobs:
  apk:
    runs-on: ubuntu-latest
    timeout-minutes: 180
    env:
      APK_NAME: cloche-${{ github.ref_name }}.apk
    steps:
      - uses: actions/checkout@v7
        with:
          fetch-depth: 0
      - uses: actions/setup-node@v7
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v6

      - name: Verify the tag
        run: |
          expected_tag="v$(node -p "require('./package.json').version")"
          if [ "$GITHUB_REF_NAME" != "$expected_tag" ]; then
            echo "::error::Tag mismatch with package.json: expected=$expected_tag, actual=$GITHUB_REF_NAME"
            exit 1
          fi
          if [ -z "$(git branch --remotes --list origin/main --contains HEAD)" ]; then
            echo "::error::main does not contain the tagged commit"
            exit 1
          fi

      - run: npm ci

      - name: Build the signed APK
        working-directory: android
        env:
          CLOCHE_KEYSTORE_BASE64: ${{ secrets.CLOCHE_KEYSTORE_BASE64 }}
          CLOCHE_KEYSTORE_PATH: ${{ runner.temp }}/cloche.keystore
          CLOCHE_KEYSTORE_PASSWORD: ${{ secrets.CLOCHE_KEYSTORE_PASSWORD }}
          CLOCHE_KEY_ALIAS: ${{ secrets.CLOCHE_KEY_ALIAS }}
          CLOCHE_KEY_PASSWORD: ${{ secrets.CLOCHE_KEY_PASSWORD }}
        run: |
          base64 --decode <<< "${CLOCHE_KEYSTORE_BASE64:?The secret is not set}" > "$CLOCHE_KEYSTORE_PATH"
          ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a

      - name: Draft the release
        env:
          GH_TOKEN: ${{ github.token }}
        run: |
          mv android/app/build/outputs/apk/release/app-release.apk "$APK_NAME"
          sha256sum "$APK_NAME" > "$APK_NAME.sha256"
          gh release create "$GITHUB_REF_NAME" "$APK_NAME" "$APK_NAME.sha256" --draft --generate-notes
