import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig, type InfoPlist } from "expo/config-plugins";
import sharp from "sharp";

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist };
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
    };
  };
}

const MOBILE_DIRECTORY = path.resolve(__dirname, "../../apps/mobile");
const RULES_DIRECTORY = path.join(MOBILE_DIRECTORY, "plugins/backup-rules");

const config: IntrospectedConfig = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: MOBILE_DIRECTORY,
    encoding: "utf8",
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest, gradleProperties } = config._internal.modResults.android;
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

/** The attributes of each <include> inside the element `sectionName`. */
function readIncludes(rulesFile: string, sectionName: string): string[] {
  const xml = readFileSync(path.join(RULES_DIRECTORY, rulesFile), "utf8");
  const section = new RegExp(`<${sectionName}>(.*)</${sectionName}>`, "s").exec(xml)?.[1];
  assert.ok(section, `${rulesFile} must contain <${sectionName}>`);
  return section.match(/(?<=<include ).*(?= \/>)/g) ?? [];
}

function getPluginOptions(pluginName: string): Record<string, string> {
  const plugin = config.plugins?.find((entry) => entry[0] === pluginName);
  assert.ok(Array.isArray(plugin), `plugins must list ${pluginName} with options`);
  return plugin[1];
}

describe("identity", () => {
  test("names the app Dramvine", () => {
    assert.equal(infoPlist.CFBundleDisplayName, "Dramvine");
  });

  test("locks the Android activity to portrait", () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    assert.equal(activity.$["android:screenOrientation"], "portrait");
  });

  test("follows the system's light or dark appearance", () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, "Automatic");
  });

  test("has the opaque 1024 px icon that the App Store requires", async () => {
    assert.ok(config.icon);
    const { width, height, hasAlpha } = await sharp(
      path.join(MOBILE_DIRECTORY, config.icon),
    ).metadata();
    assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
  });

  const imagePaths = {
    "adaptive icon foreground": config.android?.adaptiveIcon?.foregroundImage,
    "monochrome icon": config.android?.adaptiveIcon?.monochromeImage,
    "splash image": getPluginOptions("expo-splash-screen").image,
  };
  for (const [imageName, imagePath] of Object.entries(imagePaths)) {
    test(`has a file for the ${imageName}`, () => {
      assert.ok(imagePath && existsSync(path.join(MOBILE_DIRECTORY, imagePath)));
    });
  }
});

describe("storage", () => {
  test("raises the Android AsyncStorage limit to 200 MB", () => {
    const property = gradleProperties
      .filter((item) => item.type === "property")
      .find((item) => item.key === "AsyncStorage_db_size_in_MB");
    assert.equal(property?.value, "200");
  });
});

describe("backup", () => {
  const DATABASE = 'domain="database" path="."';
  const FILES = 'domain="file" path="."';

  test("includes AsyncStorage in iOS backups", () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  test("enables Android backup", () => {
    assert.equal(application.$["android:allowBackup"], "true");
  });

  test("uses the app's rules on API 30 and lower", () => {
    assert.equal(application.$["android:fullBackupContent"], "@xml/backup_rules");
  });

  test("uses the app's rules on API 31 and higher", () => {
    assert.equal(application.$["android:dataExtractionRules"], "@xml/data_extraction_rules");
  });

  test("backs up only the database on API 27 and lower", () => {
    assert.deepEqual(readIncludes("xml/backup_rules.xml", "full-backup-content"), [DATABASE]);
  });

  test("adds files only to a device transfer on API 28 to 30", () => {
    assert.deepEqual(readIncludes("xml-v28/backup_rules.xml", "full-backup-content"), [
      DATABASE,
      `${FILES} requireFlags="deviceToDeviceTransfer"`,
    ]);
  });

  test("sends only the database to cloud backup on API 31 and higher", () => {
    assert.deepEqual(readIncludes("xml/data_extraction_rules.xml", "cloud-backup"), [DATABASE]);
  });

  test("transfers the database and files, but not the secure store, on API 31 and higher", () => {
    assert.deepEqual(readIncludes("xml/data_extraction_rules.xml", "device-transfer"), [
      DATABASE,
      FILES,
    ]);
  });
});

describe("permissions", () => {
  const permissions = (manifest.manifest["uses-permission"] ?? []).map((element) => element.$);

  test("requests only the camera and the photo library on iOS", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(usageKeys.sort(), [
      "NSCameraUsageDescription",
      // For "Save Image" in the share sheet.
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  for (const name of [
    "RECORD_AUDIO",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "SYSTEM_ALERT_WINDOW",
  ]) {
    test(`removes ${name} from the merged Android manifest`, () => {
      const mergeRules = permissions
        .filter((attributes) => attributes["android:name"] === `android.permission.${name}`)
        .map((attributes) => attributes["tools:node"]);
      assert.deepEqual(mergeRules, ["remove"]);
    });
  }
});

describe("text recognition", () => {
  test("selects Apple Vision, so that iOS does not link ML Kit", () => {
    assert.equal(getPluginOptions("expo-mlkit-ocr").iosEngine, "vision");
  });
});

describe("label reading", () => {
  test("removes ML Kit's metrics uploader from the Android manifest", () => {
    assert.deepEqual(
      application.service?.map((service) => service.$),
      [
        {
          "android:name":
            "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
          "tools:node": "remove",
        },
      ],
    );
  });
});
