// Empty on purpose. The types of @exodus/bytes reference Node's, which `typeRoots` resolves to this
// file, so that an API that Hermes lacks stays a compile error.
