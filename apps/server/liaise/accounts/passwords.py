"""Password hashing. bcrypt runs in a thread because one hash takes about 300 ms."""

import asyncio
from base64 import b64encode
from hashlib import sha256

import bcrypt


def prehash_password(password: str) -> bytes:
    """bcrypt reads at most 72 bytes, so it receives a digest of the whole password."""
    return b64encode(sha256(password.encode()).digest())


async def hash_password(password: str) -> str:
    digest = await asyncio.to_thread(bcrypt.hashpw, prehash_password(password), bcrypt.gensalt())
    return digest.decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Spend the same time as a comparison, so timing does not reveal which accounts exist.
        await hash_password(password)
        return False
    return await asyncio.to_thread(
        bcrypt.checkpw, prehash_password(password), password_hash.encode()
    )
