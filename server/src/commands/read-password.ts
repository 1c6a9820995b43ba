import { createInterface } from 'node:readline';

/** Prompts twice on a terminal, and otherwise reads the first line of standard input. */
export async function readPassword(): Promise<string> {
  const isTerminal = Boolean(process.stdin.isTTY);
  // With `terminal` and no `output`, typed characters are not echoed.
  const reader = createInterface({ input: process.stdin, terminal: isTerminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function readLine(prompt: string): Promise<string> {
    if (isTerminal) process.stderr.write(prompt);
    const line = await lines.next();
    if (isTerminal) process.stderr.write('\n');
    if (line.done) throw new Error('standard input ended without a password');
    return line.value;
  }

  try {
    const password = await readLine('Password: ');
    if (isTerminal && password !== (await readLine('Repeat password: '))) {
      throw new Error('passwords do not match');
    }
    return password;
  } finally {
    reader.close();
  }
}
