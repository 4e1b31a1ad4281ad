import { expect, test } from "vitest";
import { parseConfig } from "../config.js";

const REQUIRED_VARIABLES = { DATABASE_URL: "postgres://user:secret-value@127.0.0.1/dramvine" };

test("applies the defaults to variables that are unset or empty", () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: "", S3_BUCKET: "" })).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    trustedProxyCount: 0,
    allowedOrigins: [],
    isRegistrationOpen: true,
    accountQuotaBytes: 20e9,
    s3: undefined,
  });
});

test("splits ALLOWED_ORIGINS at commas", () => {
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    ALLOWED_ORIGINS: "https://example.com, http://localhost:8081",
  });
  expect(config.allowedOrigins).toEqual(["https://example.com", "http://localhost:8081"]);
});

test.each([
  ["DATABASE_URL", ""],
  ["DATABASE_URL", "mysql://127.0.0.1/dramvine"],
  ["PORT", "65536"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["ALLOWED_ORIGINS", "*"],
  ["ALLOWED_ORIGINS", "https://example.com/path"],
  ["REGISTRATION_OPEN", "closed"],
  ["ACCOUNT_QUOTA_GB", "0"],
  ["PASSWORD_WORKER_COUNT", "0"],
])("names %s in the error when it is %j", (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test("refuses S3 credentials without a bucket", () => {
  const environment = {
    ...REQUIRED_VARIABLES,
    S3_ACCESS_KEY_ID: "id",
    S3_SECRET_ACCESS_KEY: "key",
  };
  expect(() => parseConfig(environment)).toThrow("S3_BUCKET");
});

test("omits an invalid value from the error", () => {
  expect(() => parseConfig({ DATABASE_URL: "mysql://user:secret-value@127.0.0.1" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("secret-value") }),
  );
});
