import 'reflect-metadata';
import { CryptoKeySigner, PDF } from '@libpdf/core';
import { BasicConstraintsExtension, KeyUsageFlags, KeyUsagesExtension, X509CertificateGenerator } from '@peculiar/x509';
import { DAY } from '@shootday/core';
import type { Services } from '../services';

// With the files, which every process shares and every backup holds. No workspace's keys start this way.
const SEAL_KEY = 'installation/seal.json';
const RSA = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 3072,
  publicExponent: new Uint8Array([1, 0, 1]),
} as const;
const LIFETIME_MS = 50 * 365 * DAY;

export interface Seal {
  /** In DER. */
  certificate: Buffer;
  apply(pdf: Uint8Array, reason: string): Promise<Uint8Array>;
}

async function makeSeal(now: number): Promise<Buffer> {
  const keys = await crypto.subtle.generateKey(RSA, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: `CN=Shootday installation ${crypto.randomUUID().slice(0, 8)}`,
    notBefore: new Date(now - DAY),
    notAfter: new Date(now + LIFETIME_MS),
    signingAlgorithm: RSA,
    keys,
    extensions: [
      new BasicConstraintsExtension(false),
      new KeyUsagesExtension(KeyUsageFlags.digitalSignature | KeyUsageFlags.nonRepudiation, true),
    ],
  });
  const privateKey = Buffer.from(await crypto.subtle.exportKey('pkcs8', keys.privateKey)).toString('base64');
  return Buffer.from(JSON.stringify({ privateKey, certificate: certificate.toString('base64') }));
}

/** The installation's certificate, made on first use. Where two processes race to make it, both use the one that was stored. */
export async function openSeal({ storage, clock }: Pick<Services, 'storage' | 'clock'>): Promise<Seal> {
  if (!(await storage.read(SEAL_KEY))) await storage.create(SEAL_KEY, await makeSeal(clock()));
  const stored: Record<'privateKey' | 'certificate', string> = JSON.parse(String(await storage.read(SEAL_KEY)));
  const certificate = Buffer.from(stored.certificate, 'base64');
  const key = await crypto.subtle.importKey('pkcs8', Buffer.from(stored.privateKey, 'base64'), RSA, false, ['sign']);
  const signer = new CryptoKeySigner(key, new Uint8Array(certificate), 'RSA', RSA.name);
  return {
    certificate,
    async apply(pdf, reason) {
      const document = await PDF.load(new Uint8Array(pdf));
      return (await document.sign({ signer, reason, signingTime: new Date(clock()) })).bytes;
    },
  };
}
