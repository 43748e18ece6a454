"""Signs transactions with a generated certificate chain that has the structure of Apple's."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"
DER_NULL = b"\x05\x00"
CERTIFICATE_SIGNING_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)
COMPLETED_TRANSACTION = {
    "transactionId": "2000000000000001",
    "bundleId": "app.hangok",
    "productId": "remove_ads",
    "type": "Non-Consumable",
    "environment": "Production",
    "signedDate": int(datetime(2024, 6, 1, tzinfo=UTC).timestamp() * 1000),
}


@dataclass(frozen=True)
class Identity:
    private_key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_identity(
    common_name: str,
    *,
    is_authority: bool,
    issuer: Identity | None = None,
    marker_oid: str | None = None,
) -> Identity:
    """Return a key and a certificate valid in 2024 and 2025; without `issuer` it is self-signed."""
    private_key = ec.generate_private_key(ec.SECP256R1())
    signing_key = issuer.private_key if issuer else private_key
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    authority_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(signing_key.public_key())
    subject_key_id = x509.SubjectKeyIdentifier.from_public_key(private_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2024, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2026, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(subject_key_id, critical=False)
        .add_extension(authority_key_id, critical=False)
    )
    if is_authority:
        builder = builder.add_extension(CERTIFICATE_SIGNING_USAGE, critical=True)
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return Identity(private_key, builder.sign(signing_key, SHA256()))


class FakeAppStore:
    def __init__(self) -> None:
        root = create_identity("Root", is_authority=True)
        intermediate = create_identity(
            "Intermediate", is_authority=True, issuer=root, marker_oid=INTERMEDIATE_MARKER_OID
        )
        leaf = create_identity(
            "Leaf", is_authority=False, issuer=intermediate, marker_oid=LEAF_MARKER_OID
        )
        self._signing_key = jwt.Key.load(leaf.private_key, "ES256")
        self._certificate_chain = [
            b64encode(identity.certificate.public_bytes(Encoding.DER)).decode()
            for identity in (leaf, intermediate, root)
        ]
        self.root_certificate = root.certificate.public_bytes(Encoding.DER)

    def sign_transaction(self, **overrides: object) -> str:
        return jwt.encode(
            COMPLETED_TRANSACTION | overrides,
            self._signing_key,
            algorithm="ES256",
            headers={"x5c": self._certificate_chain},
        )
