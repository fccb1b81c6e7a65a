import dotenv from 'dotenv';

/** Runs `command` with the environment and `.env`. A failure prints one line and exits with status 1. */
export async function runCommand(commandName, command) {
  dotenv.config({ quiet: true });
  try {
    await command(process.env);
  } catch (error) {
    console.error(`Fullflame cannot ${commandName}: ${error.message}`);
    process.exit(1);
  }
}
