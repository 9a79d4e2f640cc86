import { parseCapture } from '@/dev/replay/capture';

const LINE = '{"at":1781089200,"characteristic":"2a37","hex":"004a"}';

test.each([
  ['a byte order mark, blank lines and Windows line ends', `\uFEFF\r\n${LINE}\r\n\r\n`],
  ['hex as a Bluetooth log shows it', LINE.replace('004a', '0x00-4A').replace('2a37', '0x2A37')],
  ['a full UUID', LINE.replace('2a37', '00002a37-0000-1000-8000-00805f9b34fb')],
])('a capture may have %s', (_what, text) => {
  expect(parseCapture(text)).toMatchObject([
    { at: 1781089200_000, characteristic: 'heartRate', bytes: Buffer.of(0, 74) },
  ]);
});

test.each([
  ['it is not a JSON object', LINE.slice(0, 20)],
  ['"at" must be the phone’s time in epoch seconds', LINE.replace('200', '200000')],
  ['"hex" must be pairs of hexadecimal digits', LINE.replace('004a', '04a')],
  ['"characteristic" must be uart', LINE.replace('2a37', '180d')],
  ['it needs either "frame" or "hex"', '{"at":1781089200}'],
])('a line is refused with its number because %s', (cause, line) => {
  expect(() => parseCapture(`${LINE}\n\n${line}`)).toThrow(`Line 3: ${cause}`);
});
