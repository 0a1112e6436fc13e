import qrcode from 'qrcode-terminal';

import { TEST_CARD_NUMBERS } from '../server/dev/fake-payment-provider.ts';

interface Instructions {
  hostname: string;
  metroPort: number;
  isDevelopmentBuild: boolean;
  isSeeded: boolean;
}

const CARD_RESULTS: [string, string][] = [
  [TEST_CARD_NUMBERS.approved, 'approved'],
  [TEST_CARD_NUMBERS.declined, 'declined'],
  [TEST_CARD_NUMBERS.approvedLate, 'approved after 5 seconds'],
  [TEST_CARD_NUMBERS.declinedLate, 'declined after 5 seconds'],
];

export function printInstructions(instructions: Instructions): void {
  const { hostname, metroPort, isDevelopmentBuild, isSeeded } = instructions;
  const metroAddress = `${hostname}:${metroPort}`;
  const phoneUrl = isDevelopmentBuild
    ? `exp+toile://expo-development-client/?url=${encodeURIComponent(`http://${metroAddress}`)}`
    : `exp://${metroAddress}`;

  console.log();
  qrcode.generate(phoneUrl, { small: true });
  console.log(
    `Phone     Scan the code to open ${isDevelopmentBuild ? 'your build' : 'Expo Go'}: ${phoneUrl}`,
  );
  if (!isDevelopmentBuild) console.log(`Preview   http://localhost:${metroPort}`);
  if (isSeeded) console.log('Accounts  customer@example.com, designer@example.com');
  console.log('Sign-in   Any email address works. Its code is printed here.');
  console.log('Cards     With any future expiry date and security code:');
  for (const [number, result] of CARD_RESULTS) {
    console.log(`          ${number.replace(/\d{4}/g, '$& ')} ${result}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}
