"""Operations that span several domains. They call services; no service calls them."""
