import 'reflect-metadata';
import { CryptoKeySigner, PDF } from '@libpdf/core';
import { BasicConstraintsExtension, KeyUsageFlags, KeyUsagesExtension, X509CertificateGenerator } from '@peculiar/x509';
import { DAY } from '@shootday/core';

const RSA = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 3072,
  publicExponent: new Uint8Array([1, 0, 1]),
} as const;
const LIFETIME_MS = 50 * 365 * DAY;

/** A PKCS #8 key and its X.509 certificate, in base64. */
export type Seal = Record<'privateKey' | 'certificate', string>;

export interface Sealing {
  seal: Seal;
  reason: string;
  now: number;
}

export async function makeSeal(now: number): Promise<Seal> {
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
  return { privateKey, certificate: certificate.toString('base64') };
}

export async function sealPdf(pdf: Uint8Array, { seal, reason, now }: Sealing): Promise<Uint8Array> {
  const key = await crypto.subtle.importKey('pkcs8', Buffer.from(seal.privateKey, 'base64'), RSA, false, ['sign']);
  const signer = new CryptoKeySigner(key, new Uint8Array(Buffer.from(seal.certificate, 'base64')), 'RSA', RSA.name);
  const document = await PDF.load(pdf);
  return (await document.sign({ signer, reason, signingTime: new Date(now) })).bytes;
}
