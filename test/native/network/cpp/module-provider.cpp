// What Android's autolinking generates for the module. It instantiates every generated method.
#include <UdpSocketModule.h>

namespace facebook::react {

std::shared_ptr<TurboModule> provideModule(const std::string& moduleName,
                                           const std::shared_ptr<CallInvoker>& jsInvoker) {
  if (moduleName != UdpSocketModule::kModuleName) return nullptr;
  return std::make_shared<UdpSocketModule>(jsInvoker);
}

}  // namespace facebook::react
