const fs = require('node:fs');
const { parseEnv } = require('node:util');

/** Returns the API_URL that react-native-dotenv inlines in a release build. */
const readApiUrl = (envPath, env) => {
  const mode = env.APP_ENV || 'production';
  const fileValues = [`.${mode}.local`, '.local', `.${mode}`, '']
    .map(suffix => envPath + suffix)
    .filter(filePath => fs.existsSync(filePath))
    .map(filePath => parseEnv(fs.readFileSync(filePath, 'utf8')).API_URL);
  return [env.API_URL, ...fileValues].find(Boolean) ?? '';
};

/** Throws unless `env` or the dotenv files at `envPath` set API_URL to an HTTPS URL. */
const assertReleaseApiUrl = (envPath, env) => {
  const apiUrl = readApiUrl(envPath, env);
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires an HTTPS API_URL, but API_URL="${apiUrl}". ` +
        'Set it in .env (see .env.example) or in the environment.',
    );
  }
};

module.exports = { assertReleaseApiUrl };
