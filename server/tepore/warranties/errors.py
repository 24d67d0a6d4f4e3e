from tepore.errors import ApiError


class SerialInvalidError(ApiError):
    code = "serial_invalid"
    message = "This is not a serial number. Copy it from the label on the product."


class PurchaseDateInFutureError(ApiError):
    code = "purchase_date_in_future"
    message = "The purchase date cannot be in the future."


class WarrantyExistsError(ApiError):
    status_code = 409
    code = "warranty_exists"
    message = "You have already registered a warranty for {serial}."


class WarrantyLimitReachedError(ApiError):
    status_code = 409
    code = "warranty_limit_reached"
    message = "An account can have up to {max_count} warranties."


class InvoiceTypeUnsupportedError(ApiError):
    status_code = 415
    code = "invoice_type_unsupported"
    message = "The invoice must be a PDF, JPEG, PNG or HEIC file."
