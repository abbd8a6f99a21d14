// Plain JavaScript, because Metro, Gradle and Xcode load it without a TypeScript loader.
const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');
const {version} = require('../package.json');

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');

// react-native-dotenv would apply these files to the JavaScript only. A Maps key
// that the JavaScript has and the native project lacks crashes the app.
const UNSUPPORTED_FILE_PATTERN = /^\.env\.(local|development|production)/;

function parseEnvFile(filePath) {
  return fs.existsSync(filePath)
    ? parseEnv(fs.readFileSync(filePath, 'utf8'))
    : {};
}

/**
 * Returns APP_VERSION and each variable that .env.example names, taken from
 * `shellVariables`, else from the .env file in `directory`, else empty.
 */
function readBuildEnvironment(
  shellVariables = process.env,
  directory = MOBILE_DIRECTORY,
) {
  const unsupportedFile = fs
    .readdirSync(directory)
    .find(fileName => UNSUPPORTED_FILE_PATTERN.test(fileName));
  if (unsupportedFile) {
    throw new Error(
      `${unsupportedFile} is not supported; move its variables to .env`,
    );
  }
  const fileVariables = parseEnvFile(path.join(directory, '.env'));
  const entries = Object.keys(
    parseEnvFile(path.join(MOBILE_DIRECTORY, '.env.example')),
  ).map(name => [name, shellVariables[name] || fileVariables[name] || '']);
  return {...Object.fromEntries(entries), APP_VERSION: version};
}

/** Returns one message for each variable of `environment` that the build cannot use. */
function findEnvironmentErrors(environment, {platform, isRelease}) {
  const {API_URL, BUILD_NUMBER} = environment;
  const errors = [];
  if (!(isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/).test(API_URL)) {
    const schemes = isRelease ? 'https' : 'http or https';
    errors.push(`API_URL must be an ${schemes} URL, received "${API_URL}"`);
  }
  if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
    errors.push(
      `BUILD_NUMBER must be an integer from 1 to 999999999, received "${BUILD_NUMBER}"`,
    );
  }
  if (isRelease && platform === 'android') {
    for (const [name, value] of Object.entries(environment)) {
      if (name.startsWith('ANDROID_KEY') && value === '') {
        errors.push(`${name} is required for a release build`);
      }
    }
  }
  return errors;
}

module.exports = {findEnvironmentErrors, readBuildEnvironment};
