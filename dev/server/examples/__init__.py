"""One valid request per API operation, for the access tests and the benchmark."""
