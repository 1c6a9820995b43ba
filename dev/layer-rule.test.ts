import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from './paths';

it('refuses a relative import of a feature from src/lib', () => {
  // A JavaScript file name skips the type-aware rules, which load the whole TypeScript project.
  const args = ['eslint', '--stdin', '--stdin-filename', 'src/lib/example.js', '--format', 'json'];
  const input = "import '../features/auth/RegisterScreen';";

  const { stdout } = spawnSync('npx', args, { cwd: ROOT_DIRECTORY, input, encoding: 'utf8' });

  expect(JSON.parse(stdout)[0].messages).toMatchObject([{ ruleId: 'import/no-restricted-paths' }]);
});
