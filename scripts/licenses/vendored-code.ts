import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Third-party code that a package carries inside its own files. */
export interface VendoredCode {
  name: string;
  license: string;
  packageName: string;
  /** Relative to the package's directory. */
  noticePath: string;
  /** Selects the notice when `noticePath` is a source file. */
  noticePattern?: RegExp;
}

const AUDIO_SOURCE_DIRECTORY = 'common/cpp/audioapi';

export const VENDORED_CODE: VendoredCode[] = [
  {
    name: 'mDNSResponder',
    license: 'Apache-2.0',
    packageName: 'react-native-zeroconf',
    noticePath: 'android/src/main/jni/mdnsresponder/NOTICE',
  },
  {
    name: 'react-helmet-async',
    license: 'Apache-2.0',
    packageName: 'expo-router',
    noticePath: 'vendor/react-helmet-async/LICENSE',
  },
  {
    name: 'PFFFT',
    license: 'FFTPACK',
    packageName: 'react-native-audio-api',
    noticePath: `${AUDIO_SOURCE_DIRECTORY}/libs/pffft/pffft.h`,
    noticePattern: /Copyright.*?(?=\*\/)/s,
  },
  {
    name: 'concurrentqueue',
    license: 'BSD-2-Clause',
    packageName: 'react-native-audio-api',
    noticePath: `${AUDIO_SOURCE_DIRECTORY}/libs/concurrentqueue/concurrentqueue.h`,
    noticePattern: /Copyright.*?SUCH DAMAGE\./s,
  },
  {
    name: 'r8brain-free-src',
    license: 'MIT',
    packageName: 'react-native-audio-api',
    noticePath: `${AUDIO_SOURCE_DIRECTORY}/dsp/r8brain/r8bbase.h`,
    noticePattern: /The MIT License \(MIT\).*?(?=\*\/)/s,
  },
];

const COMMENT_PREFIX_PATTERN = /^[ \t]*(\/\/|\*)?[ \t]*/gm;

export function readVendoredNotice(code: VendoredCode, packageDirectory: string): string {
  const fileText = readFileSync(path.join(packageDirectory, code.noticePath), 'utf8');
  if (!code.noticePattern) return fileText.trim();
  const notice = code.noticePattern.exec(fileText)?.[0];
  if (!notice) throw new Error(`${code.noticePath} has no text matching ${code.noticePattern}`);
  return notice.replace(COMMENT_PREFIX_PATTERN, '').trim();
}
