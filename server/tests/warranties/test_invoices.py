import pytest

PDF = b"%PDF-1.7\n" + bytes(range(256))
INVOICES_BY_CONTENT_TYPE = {
    "application/pdf": PDF,
    "image/jpeg": b"\xff\xd8\xff\xe0\x00\x10JFIF\x00",
    "image/png": b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR",
    "image/heic": b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
}
TEN_MEGABYTES = 10 * 1024 * 1024


@pytest.mark.parametrize("content_type", INVOICES_BY_CONTENT_TYPE)
def test_owner_downloads_same_bytes_with_detected_type(account, submit_warranty, content_type):
    warranty = submit_warranty(INVOICES_BY_CONTENT_TYPE[content_type], filename="invoice.pdf").json()

    response = account.client.get(warranty["invoiceUri"])

    assert response.content == INVOICES_BY_CONTENT_TYPE[content_type]
    assert response.headers["Content-Type"] == content_type


def test_ten_bit_heic_is_accepted(submit_warranty):
    warranty = submit_warranty(b"\x00\x00\x00\x18ftypheix\x00\x00\x00\x00mif1heix").json()

    assert warranty["invoiceContentType"] == "image/heic"


def test_pdf_after_blank_lines_is_accepted(submit_warranty):
    assert submit_warranty(b"\r\n" + PDF).json()["invoiceContentType"] == "application/pdf"


def test_invoice_is_stored_under_generated_name(account, submit_warranty, invoice_directory):
    warranty = submit_warranty(PDF, filename="../fattura.html").json()

    assert list(invoice_directory.parent.rglob("*.*")) == [invoice_directory / account.id / f"{warranty['id']}.pdf"]


def test_warranty_without_invoice_has_no_download(account, submit_warranty):
    warranty = submit_warranty().json()

    assert account.client.get(f"/warranties/{warranty['id']}/invoice").status_code == 404


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"GIF89a\x01\x00"], ids=["empty", "html", "gif"])
def test_other_content_is_refused_whatever_its_name(account, submit_warranty, content):
    response = submit_warranty(content, filename="invoice.pdf")

    assert (response.status_code, response.json()["code"]) == (415, "invoice_type_unsupported")
    assert account.client.get("/warranties").json() == []


def test_invoice_of_ten_megabytes_is_accepted(submit_warranty):
    assert submit_warranty(PDF.ljust(TEN_MEGABYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [TEN_MEGABYTES + 1, 2 * TEN_MEGABYTES])
def test_larger_invoice_is_refused(submit_warranty, invoice_directory, byte_count):
    error = submit_warranty(PDF.ljust(byte_count)).json()

    assert (error["code"], error["params"]) == ("payload_too_large", {"maxMegabytes": 10})
    assert not invoice_directory.exists()
