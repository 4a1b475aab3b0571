import { execFileSync } from 'node:child_process'
import { X509Certificate, randomUUID, sign } from 'node:crypto'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Environment, SignedDataVerifier, Status } from '@apple/app-store-server-library'
import { createAppStore } from '../../src/billing/appStore.js'

const APP_IDENTITY = { bundleId: 'app.kinleaf', environment: Environment.SANDBOX }

export function signJwt (header, payload, key) {
  const text = [header, payload].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')
  return `${text}.${sign('sha256', Buffer.from(text), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`
}

/** Creates a certificate chain with the extensions that Apple's library requires, using the openssl program. */
export function createSigner () {
  const directory = mkdtempSync(join(tmpdir(), 'kinleaf-certificates-'))
  function createCertificate (name, issuerName, extensionId) {
    execFileSync('openssl', [
      'req', '-x509', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes', '-days', '2',
      '-subj', `/CN=${name}`, '-keyout', `${name}.key`, '-out', `${name}.pem`,
      ...issuerName ? ['-CA', `${issuerName}.pem`, '-CAkey', `${issuerName}.key`, '-addext', `${extensionId}=DER:0500`] : []
    ], { cwd: directory, stdio: 'pipe' })
    return new X509Certificate(readFileSync(join(directory, `${name}.pem`))).raw
  }
  const root = createCertificate('root')
  const intermediate = createCertificate('intermediate', 'root', '1.2.840.113635.100.6.2.1')
  const leaf = createCertificate('leaf', 'intermediate', '1.2.840.113635.100.6.11.1')
  const key = readFileSync(join(directory, 'leaf.key'))
  rmSync(directory, { recursive: true })
  const x5c = [leaf, intermediate, root].map((certificate) => certificate.toString('base64'))
  return { root, signPayload: (payload) => signJwt({ alg: 'ES256', x5c }, { ...APP_IDENTITY, signedDate: Date.now(), ...payload }, key) }
}

/** The real verifier over locally signed data, with a stand-in for Apple's status API that holds one subscription. */
export function createFakeAppStore ({ root, signPayload }) {
  const transaction = { originalTransactionId: randomUUID(), productId: 'app.kinleaf.memories.monthly', expiresDate: Date.now() + 3600_000 }
  const state = { status: Status.ACTIVE, transaction, renewalInfo: {}, isAvailable: true }

  async function getAllSubscriptionStatuses (originalTransactionId) {
    if (!state.isAvailable) throw new Error('isAvailable is false')
    const signedData = { signedTransactionInfo: signPayload(transaction), signedRenewalInfo: signPayload(state.renewalInfo) }
    return { data: [{ lastTransactions: [{ originalTransactionId, status: state.status, ...signedData }] }] }
  }

  return Object.assign(state, {
    store: createAppStore({
      verifier: new SignedDataVerifier([root], false, APP_IDENTITY.environment, APP_IDENTITY.bundleId),
      apiClient: { getAllSubscriptionStatuses }
    }),
    signNotification: () => signPayload({ data: { ...APP_IDENTITY, signedTransactionInfo: signPayload(transaction) } })
  })
}
