import {execFile} from 'child_process';
import {promisify} from 'util';
import {
  ROOT_DIRECTORY,
  getMailDirectory,
  getPythonPath,
} from '../../dev/settings';

let pythonPath;

/**
 * Resolves to the messages that the SMTP server has received for recipient,
 * earliest first, as {to, subject, text, html, attachments}. An attachment is
 * {filename, contentType, content}, and its content is a Buffer.
 */
export async function readMessages(recipient) {
  pythonPath ??= getPythonPath();
  const directory = getMailDirectory(process.env.E2E_DATA_DIRECTORY);
  const {stdout} = await promisify(execFile)(
    pythonPath,
    ['-m', 'dev.server.mail', 'read', directory, recipient],
    {cwd: ROOT_DIRECTORY},
  );
  return JSON.parse(stdout).map(message => ({
    ...message,
    attachments: message.attachments.map(({base64, ...attachment}) => ({
      ...attachment,
      content: Buffer.from(base64, 'base64'),
    })),
  }));
}
