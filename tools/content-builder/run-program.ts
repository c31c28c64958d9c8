import { spawn } from 'node:child_process';

interface ProgramOptions {
  cwd?: string;
  input?: string | Buffer;
}

interface ProgramOutput {
  stdout: Buffer;
  stderr: string;
}

/** Runs `program` without a shell. Rejects when it is missing or exits with a non-zero code. */
export function runProgram(
  program: string,
  args: readonly string[],
  options: ProgramOptions = {},
): Promise<ProgramOutput> {
  return new Promise((resolve, reject) => {
    const child = spawn(program, args, { cwd: options.cwd });
    const stdoutChunks: Buffer[] = [];
    let stderr = '';
    child.stdout.on('data', (chunk: Buffer) => stdoutChunks.push(chunk));
    child.stderr.setEncoding('utf8').on('data', (chunk: string) => (stderr += chunk));
    child.on('error', (error) => {
      reject(new Error(`Cannot run "${program}" (see docs/content.md): ${error.message}`));
    });
    child.on('close', (exitCode) => {
      if (exitCode === 0) resolve({ stdout: Buffer.concat(stdoutChunks), stderr });
      else reject(new Error(`"${program}" exited with code ${String(exitCode)}: ${stderr.trim()}`));
    });
    // A program that exits before reading its input reports the failure through its exit code.
    child.stdin.on('error', () => undefined).end(options.input);
  });
}
