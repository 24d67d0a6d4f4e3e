from tepore.errors import ApiError


class InvalidClaimTokenError(ApiError):
    status_code = 401
    code = "invalid_claim_token"
    message = "This pairing has expired or was used by another product. Start pairing again."
