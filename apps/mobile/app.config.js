/** Adds one check to app.json: a release must not send passwords and photos unencrypted. */
module.exports = ({ config }) => {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (serverUrl && process.env.NODE_ENV === "production" && !serverUrl.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must start with https:// in a release build, received "${serverUrl}"`,
    );
  }
  return config;
};
