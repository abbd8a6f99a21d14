// Usage: printBuildEnvironment.js android|ios Debug|Release
// Prints the validated build variables as JSON, for Gradle and Xcode.
const {
  findEnvironmentErrors,
  readBuildEnvironment,
} = require('./buildEnvironment');

const [platform, configuration] = process.argv.slice(2);
const environment = readBuildEnvironment();
const errors = findEnvironmentErrors(environment, {
  platform,
  isRelease: configuration !== 'Debug',
});

if (errors.length > 0) {
  // Xcode lists a line that starts with "error:" as a build error.
  errors.forEach(message =>
    console.error(`error: ${message}; see mobile/.env.example`),
  );
  process.exit(1);
}
console.log(JSON.stringify(environment));
